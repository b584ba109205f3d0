import type { ComponentType } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

interface BindingProps<Values extends FieldValues, Context, Output> {
  control: Control<Values, Context, Output>;
  name: FieldPath<Values>;
}

/** Creates a variant of `Field` that takes its value and error from react-hook-form. */
export function bindField<Props extends { value: unknown }>(Field: ComponentType<Props>) {
  return function BoundField<Values extends FieldValues, Context, Output>({
    control,
    name,
    ...ownProps
  }: BindingProps<Values, Context, Output> & Omit<Props, 'value' | 'onChange' | 'error'>) {
    const { field, fieldState } = useController<Values, FieldPath<Values>, Output>({
      control,
      name,
    });
    const { value, onChange, onBlur, ref } = field;
    const error = fieldState.error?.message ?? fieldState.error?.root?.message;
    // TypeScript cannot prove that an Omit of a type parameter plus the omitted keys restores it.
    const props = { ...ownProps, value, onChange, onBlur, ref, error } as unknown as Props;
    return <Field {...props} />;
  };
}
