import type { ComponentType } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

interface BindableProps {
  value: unknown;
  onChange(value: unknown): void;
}

type BoundProps<Props extends BindableProps, Values extends FieldValues, Context, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, Context, Output>;
  name: FieldPath<Values>;
  /** Called after the form has taken the new value. */
  onChange?: Props['onChange'];
};

/** Creates a variant of `Field` that takes its value and error from react-hook-form. */
export function bindField<Props extends BindableProps>(Field: ComponentType<Props>) {
  return function BoundField<Values extends FieldValues, Context, Output>({
    control,
    name,
    onChange,
    ...ownProps
  }: BoundProps<Props, Values, Context, Output>) {
    const { field, fieldState } = useController<Values, FieldPath<Values>, Output>({
      control,
      name,
    });
    const { value, onBlur, ref } = field;
    const error = fieldState.error?.message ?? fieldState.error?.root?.message;

    function handleChange(nextValue: unknown) {
      field.onChange(nextValue);
      onChange?.(nextValue);
    }

    const props = { ...ownProps, value, onChange: handleChange, onBlur, ref, error };
    // TypeScript cannot prove that an Omit of a type parameter plus the omitted keys restores it.
    return <Field {...(props as unknown as Props)} />;
  };
}
