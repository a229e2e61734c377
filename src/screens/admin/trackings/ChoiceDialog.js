import { useState } from 'react';
import { Button, ButtonRow, Choice, Dialog } from '../../../components';

/** One choice and its confirmation. `options` are shown as they are spelled. */
export default function ChoiceDialog({
  title,
  tone,
  label,
  options,
  current,
  confirmLabel = 'Save',
  onChoose,
  onClose,
  children,
}) {
  const [chosen, setChosen] = useState(current);

  function finish() {
    onClose();
    onChoose(chosen);
  }

  return (
    <Dialog
      title={title}
      tone={tone}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button kind="outline" label="Cancel" onPress={onClose} />
          <Button
            label={confirmLabel}
            disabled={chosen === current}
            onPress={finish}
          />
        </ButtonRow>
      }
    >
      {children}
      <Choice
        label={label}
        options={options.map(value => ({ value, label: value }))}
        value={chosen}
        onChange={setChosen}
      />
    </Dialog>
  );
}
