import { ScrollView, StyleSheet } from 'react-native';
import { panels } from '../theme';

/** A screen's scrolling content, with the page's margins and gaps. The keyboard can scroll it too. */
export function ScrollingPage({ contentContainerStyle, ...rest }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...panels.page, flexGrow: 1 },
});
