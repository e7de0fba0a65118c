import { amber, corner, ground, space } from './tokens';

const rounded = { borderRadius: corner.card, borderWidth: 1 };

/** Surface mixins, to spread into a style. */
export const panels = {
  card: { ...rounded, backgroundColor: ground.card, borderColor: ground.rule },
  highlight: { ...rounded, backgroundColor: amber.tint, borderColor: amber.tint },
  /** A section's label, with whatever stands at its far end */
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  /** The content of a scrolling screen */
  page: { padding: space.md, paddingBottom: space.xl, gap: space.sm },
};
