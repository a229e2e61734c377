import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormProvider, useFormState } from 'react-hook-form';
import Button from '../controls/Button';
import ButtonRow from '../controls/ButtonRow';
import { confirm } from '../feedback/confirm';
import Page from '../page/Page';
import FormError from './FormError';

const LEAVING = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
  danger: true,
};

export default function FormPage({
  form,
  onSubmit,
  submitLabel = 'Save',
  submitDisabled,
  secondary,
  keepsDraft,
  ...page
}) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const unsaved = isDirty && !isSubmitting && !isSubmitSuccessful;

  usePreventRemove(unsaved && !keepsDraft, async ({ data }) => {
    if (await confirm(LEAVING)) navigation.dispatch(data.action);
  });

  return (
    <FormProvider {...form}>
      <Page
        {...page}
        footer={
          <>
            <FormError />
            <ButtonRow>
              {secondary}
              <Button
                label={submitLabel}
                busy={isSubmitting}
                disabled={submitDisabled}
                onPress={() => form.handleSubmit(onSubmit)()}
              />
            </ButtonRow>
          </>
        }
      />
    </FormProvider>
  );
}
