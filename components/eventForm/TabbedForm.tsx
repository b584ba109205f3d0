import { FormProvider, type FieldValues } from 'react-hook-form';

import { ChipTabs } from '@/components/ui/ChipTabs';
import { IconRow } from '@/components/ui/IconRow';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { StackScreen } from '@/components/ui/screen/StackScreen';

import { FormFooter } from './FormFooter';
import { usePagedForm, type PagedFormProps } from './usePagedForm';

interface TabbedFormProps<Values extends FieldValues, Output> extends PagedFormProps<
  Values,
  Output
> {
  title: string;
  subtitle: string;
  /** Shown below every page. */
  footnote: string;
}

/** A screen that presents the pages as tabs and saves them together. */
export function TabbedForm<Values extends FieldValues, Output>({
  title,
  subtitle,
  footnote,
  ...pagedFormProps
}: TabbedFormProps<Values, Output>) {
  const { form, pages } = pagedFormProps;
  const { page, pageIndex, setPageIndex, submitForm } = usePagedForm(pagedFormProps);

  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        subtitle={subtitle}
        subHeader={
          <ChipTabs
            tabs={pages.map(({ label }, index) => ({ value: String(index), label }))}
            value={String(pageIndex)}
            onChange={(index) => setPageIndex(Number(index))}
          />
        }
        isScrollable={false}
        footer={<FormFooter control={form.control} label="Save changes" onPress={submitForm} />}
      >
        <ScreenBody key={pageIndex}>
          {page?.content}
          <IconRow icon="information-outline" text={footnote} />
        </ScreenBody>
      </StackScreen>
    </FormProvider>
  );
}
