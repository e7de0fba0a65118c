import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

// A device without a haptic engine rejects, which is not an error.
const ignore = () => {};

export const hapticTick = () => selectionAsync().catch(ignore);
export const hapticKnock = () => impactAsync(ImpactFeedbackStyle.Heavy).catch(ignore);
