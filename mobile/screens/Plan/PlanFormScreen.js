import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { LIGHT } from '../../../domain/palette.js';
import { DecimalField, Field, FormScreen, TextField } from '../../components/Form/index.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Missing } from '../../components/Sync/Missing.js';
import { Banner, Button, Inline } from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { usePlanForm } from '../../hooks/Plan/usePlanForm.js';
import { usePlanPicture } from '../../hooks/Plan/usePlanPicture.js';
import { usePins } from '../../hooks/Plan/usePlans.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { RADIUS } from '../../styles/theme.js';
import { plural } from '../../utils/format.js';

export function PlanFormScreen({ navigation, route }) {
  const { siteId, planId } = route.params;
  const plan = useRecord('plan', planId);
  if (planId && !plan) return <Missing noun="plan" />;
  return <SiteGate siteId={siteId}>{() => <PlanForm siteId={siteId} plan={plan} navigation={navigation} />}</SiteGate>;
}

function PlanForm({ siteId, plan, navigation }) {
  const onSaved = (planId) => (plan ? navigation.goBack() : navigation.popTo('PlanPins', { siteId, planId }));
  const form = usePlanForm({ siteId, plan, onSaved });
  const { file } = form.values;
  return (
    <FormScreen form={form}>
      <Field
        label={plan ? 'Replace the picture' : 'Picture'}
        error={form.errors.file}
        hint={plan ? 'Its pins stay where they are.' : 'A photo of a façade, a drawing, or a page of a PDF.'}
      >
        {file && !file.isPdf && <Preview source={{ uri: file.uri }} accessibilityLabel="The chosen picture" />}
        {file?.isPdf && <Banner tone="neutral" icon="document-text" title={file.name} />}
        {!file && plan && <CurrentPicture plan={plan} />}
        <Inline>
          <Button grow variant="secondary" icon="camera-outline" title="Take photo" onPress={form.take} />
          <Button grow variant="secondary" icon="images-outline" title="Choose photo" onPress={form.choosePhoto} />
          <Button
            grow
            variant="secondary"
            icon="document-outline"
            title="Choose a PDF or drawing"
            onPress={form.chooseFile}
          />
        </Inline>
      </Field>
      {file?.isPdf && <DecimalField label="Page of the PDF" {...form.field('page')} />}
      <TextField
        label="Name"
        placeholder="e.g. Ground floor"
        hint="The plan and its name are shown on share links and in reports."
        {...form.field('name')}
      />
      {plan && <DeletePlan plan={plan} form={form} navigation={navigation} />}
    </FormScreen>
  );
}

const Preview = (image) => <Image {...image} contentFit="contain" style={styles.preview} />;

function CurrentPicture({ plan }) {
  const { image } = usePlanPicture(plan);
  return image && <Preview {...image} />;
}

function DeletePlan({ plan, form, navigation }) {
  const { remove } = useSave();
  const { confirm } = useDialog();
  const count = usePins(plan.siteId).filter(({ planId }) => planId === plan.id).length;

  async function deletePlan() {
    const message =
      count > 0 ? `This removes ${plural(count, 'pin')}. The gauges and their readings stay.` : 'It has no pins.';
    if (!(await confirm({ title: `Delete ${plan.name}?`, message, confirmTitle: 'Delete', destructive: true }))) return;
    form.reset();
    await remove('plan', plan);
    navigation.goBack();
  }

  return <Button variant="dangerText" icon="trash-outline" title="Delete plan" onPress={deletePlan} />;
}

const styles = StyleSheet.create({ preview: { height: 220, borderRadius: RADIUS.field, backgroundColor: LIGHT.card } });
