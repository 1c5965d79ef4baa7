import { Icon } from '@/components/ui/Icon';

export const Tick = ({ isOn }: { isOn: boolean }) => (
  <Icon
    name={isOn ? 'checkbox' : 'square-outline'}
    color={isOn ? 'brand' : 'fieldLine'}
    size={26}
  />
);
