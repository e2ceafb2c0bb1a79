import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormContext } from '../../hooks/Form/useForm.js';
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
export function FormScreen({ form, saveTitle, footer, wide, children }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { draft } = form;

  // A draft is still there when the user comes back, so leaving it needs no question.
  usePreventRemove(form.dirty && !draft, async ({ data }) => {
    if (form.isSubmitting() || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });

  async function cancel() {
    if (draft && (form.dirty || draft.overtaken) && !(await confirm(DISCARD))) return;
    await draft?.discard();
    navigation.goBack();
  }

  if (draft && !draft.ready) return <Loading />;
  return (
    <Screen
      wide={wide}
      footer={
        <FormFooter form={form} saveTitle={saveTitle} onCancel={cancel}>
          {footer}
        </FormFooter>
      }
    >
      <FormBody form={form}>{children}</FormBody>
    </Screen>
  );
}

/** A form's fields, under anything that must be said of its draft. */
export function FormBody({ form, children }) {
  const { draft } = form;
  return (
    <>
      {draft?.overtaken && (
        <Banner
          tone="warning"
          title="This was edited after you left changes unsaved"
          message="The newer entries are shown."
          action={{ title: 'Use mine', onPress: draft.reapply }}
        />
      )}
      {draft?.restored && !draft.overtaken && form.dirty && (
        <Banner
          icon="document-text"
          message="Your unsaved entries were kept."
          action={{ title: 'Start over', onPress: draft.clear }}
        />
      )}
      {draft?.error && (
        <Banner tone="warning" title="This form will not survive a restart" message={draft.error.message} />
      )}
      <FormContext value={form}>
        <Stack gap="lg">{children}</Stack>
      </FormContext>
    </>
  );
}
