import { RADIUS, SHADOW, SPACE, themed } from '../../styles/theme.js';
import { Button } from './Button.js';

/** A screen's main action, floating within reach of a thumb. Give it to `Screen` as `fab`. */
export function Fab({ icon = 'add', ...props }) {
  return <Button icon={icon} style={useStyles().fab} {...props} />;
}

const useStyles = themed(() => ({
  fab: { minHeight: 56, paddingRight: SPACE.xl, borderRadius: RADIUS.round, boxShadow: SHADOW.floating },
}));
