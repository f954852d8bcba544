// The package ships only its source, which fails strict checks. This can go when it ships types.
import type { ReactNode } from 'react';

export interface DropdownAlertData {
  interval?: number;
}

export default function DropdownAlert(props: {
  alert(show: (data?: DropdownAlertData) => Promise<DropdownAlertData>): void;
  updateStatusBar: boolean;
  onDismissAutomatic(): void;
  onDismissPanResponder(): void;
  children: ReactNode;
}): ReactNode;
