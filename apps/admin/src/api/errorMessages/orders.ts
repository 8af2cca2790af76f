import type { OrderStatus } from '@pasyal/core/contracts/enums';
import { STATUS_BADGES } from '../../orders/orderText';
import type { ErrorMessages } from '../RequestError';

export const ORDER_ERROR_MESSAGES: ErrorMessages = {
  ORDER_STATUS_CONFLICT: ({ status }) =>
    `This order changed in the meantime. It is now ${STATUS_BADGES[status as OrderStatus].label.toLowerCase()}.`,
  DELIVERY_CODE_INVALID: 'That isn’t this order’s code. Ask the shopper to check it in the app.',
  SUB_ORDER_NOT_CANCELLABLE: 'This order isn’t paid yet, so it can only be cancelled as a whole.',
};
