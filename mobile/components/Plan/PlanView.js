import { useState } from 'react';
import { View } from 'react-native';
import { usePlanPicture } from '../../hooks/Plan/usePlanPicture.js';
import { themed } from '../../styles/theme.js';
import { Banner, EmptyState, Loading } from '../ui/index.js';
import { ZoomedPlan } from './ZoomedPlan.js';

const UNDRAWN = { title: 'Waiting to be sent', message: 'The server draws the page of the PDF once it is synced.' };
const NOT_HERE = {
  title: 'This plan is not on this device yet',
  message: 'It loads when there is a connection. The list shows its gauges meanwhile.',
};

/** A plan that fills its parent, or why it cannot be shown. The other props are those of `ZoomedPlan`. */
export function PlanView({ plan, ...props }) {
  const picture = usePlanPicture(plan);
  const [frame, setFrame] = useState(null);
  // A screen that is covered in a browser has no size.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout);

  function content() {
    if (picture.undrawn && plan.isNew) return !plan.refusal && <EmptyState {...UNDRAWN} />;
    if (!picture.image) return picture.error ? <EmptyState {...NOT_HERE} /> : <Loading message="Loading the plan" />;
    return frame && <ZoomedPlan key={plan.id} picture={picture} frame={frame} {...props} />;
  }

  return (
    <>
      {picture.undrawn && !plan.isNew && !plan.refusal && <Banner icon="cloud-upload" {...UNDRAWN} />}
      <View testID="plan" style={useStyles().frame} onLayout={measure}>
        {content()}
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.neutralTint },
}));
