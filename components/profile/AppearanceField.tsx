import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { usePreference } from '@/hooks/usePreference';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceField() {
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <SegmentedField
      label="Appearance"
      options={OPTIONS}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
