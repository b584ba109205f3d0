import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { StackHeader, type StackHeaderProps } from './StackHeader';

export function StackScreen({
  title,
  subtitle,
  right,
  onBack,
  ...frameProps
}: ScreenFrameProps & StackHeaderProps) {
  return (
    <ScreenFrame
      {...frameProps}
      header={<StackHeader title={title} subtitle={subtitle} right={right} onBack={onBack} />}
    />
  );
}
