import { StyleSheet } from 'react-native';
import { colors, COLUMN_WIDTH, radius, space } from '../../config/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  list: { gap: space.sm },
  stack: { gap: space.md },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  page: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: space.sm,
    gap: space.md,
  },
  glass: {
    backgroundColor: colors.glass,
    borderRadius: radius.md,
    padding: space.md,
  },
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.lg,
    padding: space.lg,
    gap: space.sm,
  },
  sheet: {
    backgroundColor: colors.sheet,
    borderRadius: radius.sheet,
    borderWidth: 2,
    padding: space.lg,
    gap: space.md,
  },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
