import { AppText } from '@/shared/components/AppText';

const MAY_BREAK = '\u200b';

/** Exports have long names without spaces, which may then wrap after an underscore. */
export function FileName({ name, variant = 'strong' }) {
  return <AppText variant={variant}>{name.replaceAll('_', `_${MAY_BREAK}`)}</AppText>;
}
