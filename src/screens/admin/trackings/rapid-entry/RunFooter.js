import { memo } from 'react';
import { Button, ButtonRow } from '../../../../components';

function RunFooter({ empty, onDone, onMakeReceipt }) {
  return (
    <ButtonRow>
      <Button large kind="outline" label="Done" onPress={onDone} />
      <Button
        large
        label="Make a receipt"
        disabled={empty}
        onPress={onMakeReceipt}
      />
    </ButtonRow>
  );
}

export default memo(RunFooter);
