import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

// A device without a haptic engine rejects, and that is no fault.
const ignore = () => {};

export const hapticTick = () => selectionAsync().catch(ignore);
export const hapticKnock = () => impactAsync(ImpactFeedbackStyle.Heavy).catch(ignore);
