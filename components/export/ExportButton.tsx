import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { AdminScope } from '@/context/AdminScopeContext';

import { ExportOptions } from './ExportOptions';

export function ExportButton({ scope }: { scope: AdminScope }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="printer-outline" label="Print and export" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Print and export">
        <ExportOptions {...scope} />
      </Sheet>
    </>
  );
}
