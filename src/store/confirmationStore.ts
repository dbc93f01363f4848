import {create} from 'zustand';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  isOpen: boolean;
  /** Kept after closing, so the sheet has content while it animates out. */
  request?: Confirmation & {resolve: (isConfirmed: boolean) => void};
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  isOpen: false,
}));

/** Opens the confirmation sheet and resolves with the user's answer. */
export function requestConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise(resolve => {
    useConfirmationStore.setState({
      isOpen: true,
      request: {...confirmation, resolve},
    });
  });
}

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({isOpen: false});
}
