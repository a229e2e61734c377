import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import Button from '../controls/Button';
import { confirm } from '../feedback/confirm';
import Notice from '../feedback/Notice';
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
  summary,
  keepsDraft,
  onStartOver,
  ...page
}) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const unsaved = isDirty && !isSubmitting && !isSubmitSuccessful;

  // isSubmitting lags by a render, which a double tap or a quick save outruns.
  const saving = useRef(false);

  usePreventRemove(unsaved && !keepsDraft, async ({ data }) => {
    if (saving.current || (await confirm(LEAVING))) {
      navigation.dispatch(data.action);
    }
  });

  function submit() {
    if (!saving.current) {
      saving.current = true;
      form
        .handleSubmit(onSubmit)()
        .finally(() => {
          saving.current = false;
        });
    }
  }

  return (
    <FormProvider {...form}>
      <Page
        {...page}
        notice={
          onStartOver && (
            <Notice
              message="Your unsaved changes are back."
              action={{ label: 'Start over', onPress: () => onStartOver() }}
            />
          )
        }
        footer={
          <>
            <FormError />
            {summary}
            <Button
              label={submitLabel}
              busy={isSubmitting}
              disabled={submitDisabled}
              onPress={submit}
            />
          </>
        }
      />
    </FormProvider>
  );
}
