import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

/** What plugins/withPrivacyLink.js makes of Health Connect's privacy link. */
const PRIVACY_URL = 'runninglogwatch://your-data';

/** Opens "Your data" when that link starts the app, or reaches it while it runs. */
export function usePrivacyLink() {
  const navigation = useNavigation();
  useEffect(() => {
    const follow = (url) => url === PRIVACY_URL && navigation.navigate('YourData');
    Linking.getInitialURL().then(follow, () => {});
    const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, [navigation]);
}
