import {createContext, type ReactNode} from 'react';
import type {GlyphName, Tone} from '@/theme';
import type {Result} from '@/types';
import {useRequiredContext} from './useApp';

export interface DialogChoice {
  label: string;
  detail?: string;
  icon?: GlyphName;
  iconTone?: Tone;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isChecked?: boolean;
  onSelect(): void;
}

export interface ConfirmRequest {
  type: 'confirm';
  title: string;
  message: string;
  /** Cancel is added. With no choices, the dialog has only OK. */
  choices: DialogChoice[];
}

export interface MenuRequest {
  type: 'menu';
  title: string;
  isTwoColumn?: boolean;
  choices: DialogChoice[];
}

export interface PromptRequest {
  type: 'prompt';
  title: string;
  fieldLabel: string;
  hint?: string;
  initialText: string;
  submitLabel: string;
  /** A failed result or a thrown `UserError` keeps the dialog open. */
  onSubmit(text: string): Result<unknown>;
}

export type DialogRequest =
  | ConfirmRequest
  | MenuRequest
  | PromptRequest
  | {type: 'custom'; content: ReactNode};

export interface Dialogs {
  /** Replaces the dialog that is open. */
  openDialog(request: DialogRequest): void;
  closeDialog(): void;
}

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}

export function createRenameRequest(
  noun: string,
  currentName: string,
  onSubmit: PromptRequest['onSubmit'],
): PromptRequest {
  return {
    type: 'prompt',
    title: `Rename ${noun}`,
    fieldLabel: 'Name',
    initialText: currentName,
    submitLabel: 'Rename',
    onSubmit,
  };
}

export function createDeleteRequest(
  name: string,
  message: string,
  onSelect: () => void,
): ConfirmRequest {
  return {
    type: 'confirm',
    title: `Delete “${name}”?`,
    message,
    choices: [{label: 'Delete', isDestructive: true, onSelect}],
  };
}

/** The menu equivalent of dragging a row by one position. */
export function createMoveChoices(
  rowIndex: number,
  rowCount: number,
  onMove: (toIndex: number) => void,
): DialogChoice[] {
  return [
    {
      label: 'Move up',
      icon: 'arrow-up',
      isDisabled: rowIndex === 0,
      onSelect: () => onMove(rowIndex - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      isDisabled: rowIndex === rowCount - 1,
      onSelect: () => onMove(rowIndex + 1),
    },
  ];
}
