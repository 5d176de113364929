import { createRoot } from 'react-dom/client';
import { PreviewShell } from './controls/PreviewShell';

createRoot(document.getElementById('root')!).render(<PreviewShell />);
