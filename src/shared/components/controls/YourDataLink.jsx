import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

/** Opens the privacy policy, from a screen that has no menu. */
export function YourDataLink({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate('YourData');
  return (
    <ActionButton
      role="link"
      look="plain"
      icon="lock"
      label={t('data:title')}
      style={style}
      onPress={open}
      // In a browser, Pressable leaves a link's Enter key to an anchor, which this is not.
      onKeyDown={({ key }) => key === 'Enter' && open()}
    />
  );
}
