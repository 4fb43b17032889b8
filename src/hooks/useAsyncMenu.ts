import {useState} from 'react';
import type {Result} from '@/types';
import {useDialogs, type DialogChoice} from './useDialogs';

interface AsyncMenuOptions<Item> {
  title: string;
  emptyMessage: string;
  loadItems(): Promise<Result<Item[]>>;
  toChoice(item: Item): DialogChoice;
}

/** Asks a device for a list, then offers it as a menu. */
export function useAsyncMenu<Item>(options: AsyncMenuOptions<Item>) {
  const {openDialog} = useDialogs();
  const [isLoading, setLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function openMenu(): Promise<void> {
    setLoading(true);
    setErrorMessage('');
    const result = await options.loadItems();
    setLoading(false);
    if (result.ok && result.value.length > 0) {
      const choices = result.value.map(options.toChoice);
      openDialog({type: 'menu', title: options.title, choices});
    } else {
      setErrorMessage(result.ok ? options.emptyMessage : result.message);
    }
  }

  return {isLoading, errorMessage, onPress: openMenu};
}
