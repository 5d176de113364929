import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAnnouncement } from '../common/useAnnouncement';
import { Toast, type ToastProps, type ToastTone } from './Toast';

const TOAST_DURATION_MS = 3500;

interface ToastApi {
  /** Queues `message` unless it is already queued. A toast appears under an open sheet. */
  showToast(message: string, tone?: ToastTone): void;
}

const ToastContext = createContext<ToastApi | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [queue, setQueue] = useState<ToastProps[]>([]);
  const current: ToastProps | undefined = queue[0];
  useAnnouncement(current?.message);

  const api = useMemo<ToastApi>(
    () => ({
      showToast: (message, tone = 'success') =>
        setQueue(toasts =>
          toasts.some(toast => toast.message === message) ? toasts : [...toasts, { message, tone }],
        ),
    }),
    [],
  );

  useEffect(() => {
    if (current === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => setQueue(toasts => toasts.slice(1)), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <ToastContext value={api}>
      {children}
      {current && <Toast key={current.message} {...current} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (api === null) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return api;
}
