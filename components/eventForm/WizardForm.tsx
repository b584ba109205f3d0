import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { joinDetails } from '@/domain/format/text';

import { FormFooter } from './FormFooter';
import { usePagedForm, type PagedFormProps } from './usePagedForm';

const DOUBLE_TAP_MS = 500;

interface WizardFormProps<Values extends FieldValues, Output> extends PagedFormProps<
  Values,
  Output
> {
  title: string;
  submitLabel: string;
  /** Shown above the first page. */
  introduction?: ReactNode;
}

/** A screen that presents the pages in order, and validates each before the next. */
export function WizardForm<Values extends FieldValues, Output>({
  title,
  submitLabel,
  introduction,
  ...pagedFormProps
}: WizardFormProps<Values, Output>) {
  const { form, pages } = pagedFormProps;
  const { page, pageIndex, setPageIndex, submitForm } = usePagedForm(pagedFormProps);
  const [isSubmitDelayed, setIsSubmitDelayed] = useState(false);
  const isFocused = useIsFocused();
  const isLastPage = pageIndex === pages.length - 1;
  const stepLabel = `Step ${pageIndex + 1} of ${pages.length}`;

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || pageIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setPageIndex(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, pageIndex, setPageIndex]);

  useEffect(() => {
    if (!isSubmitDelayed) return;
    const timer = setTimeout(() => setIsSubmitDelayed(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isSubmitDelayed]);

  async function showNextPage() {
    const isValid = await form.trigger(page?.fieldNames, { shouldFocus: true });
    if (!isValid) return;
    const nextIndex = pageIndex + 1;
    setPageIndex(nextIndex);
    // The submit button replaces Next, so a double tap on Next would otherwise submit the form.
    setIsSubmitDelayed(nextIndex === pages.length - 1);
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        subtitle={joinDetails(stepLabel, page?.label)}
        subHeader={<ProgressBar progress={(pageIndex + 1) / pages.length} label={stepLabel} />}
        onBack={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
        isScrollable={false}
        footer={
          <FormFooter
            control={form.control}
            label={isLastPage ? submitLabel : 'Next'}
            isDisabled={isSubmitDelayed}
            onPress={isLastPage ? submitForm : showNextPage}
          />
        }
      >
        <ScreenBody key={pageIndex}>
          {pageIndex === 0 && introduction}
          {page?.content}
        </ScreenBody>
      </StackScreen>
    </FormProvider>
  );
}
