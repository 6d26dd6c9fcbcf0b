import { createRoot } from 'react-dom/client';
import { Root } from '../../src/components/shell/Root';
import { conditions, watch } from './conditions';
import { Panel } from './Panel';
import { services } from './services';

function sizePhone(): void {
  const [width, height] = conditions.size.split('×');
  document.body.style.setProperty('--phone-width', `${width}px`);
  document.body.style.setProperty('--phone-height', `${height}px`);
  dispatchEvent(new Event('resize'));
}

sizePhone();
watch(['size'], sizePhone);
watch(['fontScale'], () => location.reload());

createRoot(document.getElementById('root')!).render(
  <Root services={services} />,
);
createRoot(document.getElementById('panel')!).render(<Panel />);
