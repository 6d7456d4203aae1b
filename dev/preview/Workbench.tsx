import { type ReactNode, useState } from 'react';

import { Panel } from './Panel';
import type { Phone } from './phone';

/** The app runs in a frame of a phone's size, so that its dialogs and window dimensions are those of a phone. */
export function Workbench(): ReactNode {
  const [phone, setPhone] = useState<Phone>();
  return (
    <main className="workbench">
      <iframe
        title="Phone"
        src={location.href}
        onLoad={({ currentTarget }) => setPhone(currentTarget.contentWindow?.phone)}
      />
      {phone && <Panel phone={phone} />}
    </main>
  );
}
