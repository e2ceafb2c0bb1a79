import { useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import { nextDue } from '../../../domain/stops.js';
import { useCameraPrefill } from '../../hooks/Camera/useCameraPrefill.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useSavedNotice } from '../../hooks/Reading/useSavedNotice.js';
import { useStopForm } from '../../hooks/Reading/useStopForm.js';
import { useVisitActions } from '../../hooks/Visit/useVisitActions.js';
import { CameraReadButton } from '../Camera/CameraReadButton.js';
import { FormBody } from '../Form/FormScreen.js';
import { LimitNotices } from '../Reading/LimitNotices.js';
import { StopFields } from '../Reading/StopFields.js';
import { Banner, Button, IconButton, Inline, Screen } from '../ui/index.js';
import { LateNotice } from './VisitNotices.js';
import { SkipSheet } from './SkipSheet.js';
import { StopHeading, StopPictures } from './StopHeading.js';
import { StopReadings } from './StopReadings.js';

/** On a screen shorter than this, pictures above the value would push it under the keyboard. */
const ROOMY_HEIGHT = 760;

const DROP_ENTRIES = {
  title: 'Drop what you entered?',
  message: 'The reading that this stop already has will stand.',
  confirmTitle: 'Drop it',
  cancelTitle: 'Keep editing',
  destructive: true,
};

/** The stop that a `useWalk` is at: where it is, its form or what was read there, and the ways on. */
export function VisitStop({ part, stops, walk, onEnd }) {
  const { stop, cameFrom, carry, goTo } = walk;
  const { skip } = useVisitActions(part.siteId);
  const saySaved = useSavedNotice();
  const { confirm } = useDialog();
  const scroller = useRef(null);
  const [{ stopId, doing }, setActivity] = useState({ stopId: stop.id });
  const setDoing = (next) => setActivity({ stopId: stop.id, doing: next });

  const [previous, next] = [stops[stops.indexOf(stop) - 1], nextDue(stops, stop)];
  function goOn() {
    setDoing();
    if (next) goTo(next.id);
    else onEnd();
  }
  function onSaved({ value }) {
    goOn();
    saySaved(stop, value);
  }
  const entry = useStopForm(stop, { visitId: part.id, carry, onSaved });
  const { form } = entry;
  useCameraPrefill(form);
  async function onSkip(reason) {
    await skip(part, stop, reason);
    goOn();
    await form.draft.clear();
  }
  async function keepEarlier() {
    if (form.dirty && !(await confirm(DROP_ENTRIES))) return;
    goOn();
    await form.draft.clear();
  }

  if (stopId !== stop.id) {
    setDoing();
    form.clearErrors();
  }
  useEffect(() => void scroller.current.scrollTo({ y: 0, animated: false }), [stop.id]);

  const isRead = stop.state === 'read';
  const hasForm = !isRead || form.dirty || doing === 'again';
  // The window would shrink as the keyboard opens, and the screen does not.
  const picturesFirst = !hasForm || Dimensions.get('screen').height >= ROOMY_HEIGHT;
  const footer = (
    <>
      {form.message ? <Banner tone="danger" message={form.message} /> : null}
      <Inline>
        <IconButton
          icon="chevron-back"
          label="Previous stop"
          disabled={!previous}
          onPress={() => void goTo(previous.id)}
        />
        {!isRead && <Button variant="secondary" title="Skip" onPress={() => setDoing('skip')} />}
        {isRead && hasForm && <Button variant="secondary" title="Cancel" onPress={keepEarlier} />}
        {!hasForm && <Button variant="secondary" title="Read again" onPress={() => setDoing('again')} />}
        <Button
          grow
          title={hasForm ? 'Save and next' : 'Next'}
          busy={form.busy}
          onPress={hasForm ? () => void form.submit() : goOn}
        />
      </Inline>
    </>
  );
  return (
    <Screen footer={footer} scrollRef={scroller}>
      <LateNotice part={part} onFinish={onEnd} />
      {cameFrom && (
        <LimitNotices stop={cameFrom} action={{ title: 'Look again', onPress: () => void goTo(cameFrom.id) }} />
      )}
      <StopHeading stop={stop} stops={stops} next={next} />
      {picturesFirst && <StopPictures stop={stop} />}
      {stop.state === 'skipped' && (
        <Banner tone="neutral" icon="play-skip-forward" title="Skipped" message={stop.reason} />
      )}
      {isRead && <StopReadings stop={stop} />}
      {hasForm && (
        <FormBody form={form}>
          <StopFields stop={stop} entry={entry}>
            {!picturesFirst && <StopPictures stop={stop} />}
          </StopFields>
          <Inline>{stop.entity === 'gauge' && <CameraReadButton gauge={stop} from="Visit" />}</Inline>
        </FormBody>
      )}
      {doing === 'skip' && <SkipSheet stop={stop} drops={form.dirty} onSkip={onSkip} onClose={() => setDoing()} />}
    </Screen>
  );
}
