import type { StaffOrder } from '@pasyal/core/contracts/staffOrders';
import type { SheetProps } from '../../design-system/components/Sheet';

export interface OrderSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  order: StaffOrder;
}
