import { useState } from 'react';
import { TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Button } from '../ui/index.js';

export function PasteSheet({ onRead, onClose }) {
  const [text, setText] = useState('');
  const footer = <Button title="Read these cells" disabled={text.trim() === ''} onPress={() => onRead(text)} />;
  return (
    <Sheet title="Paste cells" onClose={onClose} footer={footer}>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        numberOfLines={8}
        label="Cells"
        hint="Copy them from the spreadsheet with their headers and dates."
        value={text}
        onChange={setText}
      />
    </Sheet>
  );
}
