import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { Banner } from '../ui/Banner.js';
import { Stack } from '../ui/layout.js';
import { Loading } from '../ui/Loading.js';
import { Screen } from '../ui/Screen.js';
import { FormFooter } from './FormFooter.js';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  destructive: true,
};

/** A screen for a `useForm` or a `useDraftForm`. Nothing typed is dropped without a question. */
export function FormScreen({ form, saveTitle, footer, children }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { draft } = form;

  // A draft is still there when the user comes back, so leaving it needs no question.
  usePreventRemove(form.dirty && !draft, async ({ data }) => {
    if (form.isSubmitting() || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });

  async function cancel() {
    if (draft && form.dirty) {
      if (!(await confirm(DISCARD))) return;
      await draft.clear();
    }
    navigation.goBack();
  }

  if (draft && !draft.ready) return <Loading />;
  return (
    <Screen
      footer={
        <FormFooter form={form} saveTitle={saveTitle} onCancel={cancel}>
          {footer}
        </FormFooter>
      }
    >
      {draft?.restored && form.dirty && (
        <Banner
          icon="document-text"
          message="Your unsaved entries were kept."
          action={{ title: 'Start over', onPress: draft.clear }}
        />
      )}
      {draft?.error && (
        <Banner tone="warning" title="This form will not survive a restart" message={draft.error.message} />
      )}
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
