import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { FeedbackContext } from '../../hooks/Modal/useFeedback.js';
import { Dialog } from './Dialog.js';
import { Toast } from './Toast.js';

const ShownContext = createContext(null);

/** Serves `useDialog` and `useToast`. The platform's own alerts do nothing in a browser. */
export function FeedbackProvider({ children }) {
  const [questions, setQuestions] = useState([]);
  const [note, setNote] = useState(null);
  const [outlets, setOutlets] = useState([]);

  const feedback = useMemo(() => {
    const choose = (question) =>
      new Promise((resolve) => {
        const asked = {
          ...question,
          answer(value) {
            setQuestions((waiting) => waiting.filter((other) => other !== asked));
            resolve(value);
          },
        };
        setQuestions((waiting) => [...waiting, asked]);
      });
    const confirm = async ({ confirmTitle = 'OK', destructive, ...question }) => {
      const yes = { title: confirmTitle, value: true, variant: destructive ? 'danger' : 'primary' };
      return (await choose({ ...question, options: [yes] })) === true;
    };
    const notify = (question) => choose({ ...question, options: [], cancelTitle: 'OK' });
    return { dialog: { choose, confirm, notify }, toast: (message, { action } = {}) => setNote({ message, action }) };
  }, []);

  return (
    <FeedbackContext value={feedback}>
      <ShownContext value={{ question: questions[0], note, setNote, top: outlets.at(-1), setOutlets }}>
        {children}
        {outlets.length === 0 && <Shown />}
      </ShownContext>
    </FeedbackContext>
  );
}

function Shown() {
  const { question, note, setNote } = useContext(ShownContext);
  return (
    <>
      {note && <Toast note={note} onExpire={setNote} />}
      {question && <Dialog {...question} />}
    </>
  );
}

/** Goes inside a modal, because iOS shows nothing above one unless it is that modal's child. */
export function FeedbackOutlet() {
  const id = useId();
  const { top, setOutlets } = useContext(ShownContext);
  useEffect(() => {
    setOutlets((ids) => [...ids, id]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, [id, setOutlets]);
  return top === id ? <Shown /> : null;
}
