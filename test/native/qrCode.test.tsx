import { render, screen } from '@testing-library/react-native';
import { create as createQrCode } from 'qrcode';
import Svg, { Path } from 'react-native-svg';

import { QrCode } from '@/components/invites/QrCode';

const INVITE_LINK = 'https://dinkwell.example/invite/9QRUXT';
const { modules } = createQrCode(INVITE_LINK);

beforeEach(() => {
  render(<QrCode text={INVITE_LINK} size={160} />);
});

test('the path has a square for each dark module and no other', () => {
  const drawnModules = Array(modules.size ** 2).fill(0);
  const path = screen.UNSAFE_getByType(Path).props.d;
  for (const [, x, y] of path.matchAll(/M(\d+) (\d+)h1v1h-1z/g)) {
    drawnModules[Number(y) * modules.size + Number(x)] = 1;
  }
  expect(drawnModules).toEqual([...modules.data]);
});

test('the modules are scaled to the requested size', () => {
  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({
    width: 160,
    height: 160,
    viewBox: `0 0 ${modules.size} ${modules.size}`,
  });
});
