import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { worstLevel } from '../../../domain/levels.js';
import { SPACE, themed, TOUCH } from '../../styles/theme.js';
import { plural } from '../../utils/format.js';
import { LevelChip } from '../Alerts/LevelChip.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner, Icon, ListItem, Text, Touchable } from '../ui/index.js';

/** Stands over a plan. Its name opens the site's plans, to choose one or, with `mayManage`, to add or edit one. */
export function PlanBar({ plans, plan, pins, mayManage, onChoose, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const hasChoices = mayManage || plans.length > 1;
  const Name = hasChoices ? Touchable : View;

  const closing = (action) => () => {
    setChoosing(false);
    action();
  };
  const edit = (planId) => closing(() => navigation.navigate('PlanForm', { siteId: plan.siteId, planId }));

  return (
    <>
      <View style={styles.bar}>
        <Name
          style={styles.name}
          {...(hasChoices && { 'aria-label': `Plans: ${plan.name}`, onPress: () => setChoosing(true) })}
        >
          <Text variant="strong" tone="accent" numberOfLines={2} style={styles.text}>
            {plan.name}
          </Text>
          {hasChoices && <Icon name="chevron-down" size={18} />}
        </Name>
        {children}
      </View>
      {plan.refusal && (
        <View style={styles.notice}>
          <Banner
            tone="danger"
            title="The server refused this plan"
            message={plan.refusal.message}
            action={mayManage && { title: 'Edit plan', onPress: edit(plan.id) }}
          />
        </View>
      )}
      {choosing && (
        <Sheet title="Plans" onClose={() => setChoosing(false)}>
          {plans.map(({ id, name }) => {
            const own = pins.filter(({ planId }) => planId === id);
            return (
              <ListItem
                key={id}
                icon={id === plan.id ? 'radio-button-on' : 'radio-button-off'}
                title={name}
                subtitle={plural(own.length, 'pin')}
                right={<LevelChip level={worstLevel(own.map(({ level }) => level))} />}
                chevron={false}
                onPress={closing(() => onChoose(id))}
              />
            );
          })}
          {mayManage && (
            <>
              <ListItem
                icon="create-outline"
                title="Edit this plan"
                subtitle="Rename, replace or delete it"
                onPress={edit(plan.id)}
              />
              <ListItem icon="add" title="Add a plan" onPress={edit()} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    backgroundColor: colors.card,
  },
  name: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  notice: { padding: SPACE.sm },
  text: { flexShrink: 1 },
}));
