import { defineQuery } from '../core/queryShape';
import { deviceTokens } from './deviceToken';
import { supportTickets } from './supportTicket';
import { users } from './user';

export const usersByMobile = defineQuery(users, { where: [['authSubject', '==']] });
export const usersByCode = defineQuery(users, { where: [['userCode', '==']] });
export const usersByDeleting = defineQuery(users, { where: [['deleting', '==']] });

export const ticketsOfUser = defineQuery(supportTickets, {
  where: [['userId', '==']],
  orderBy: [['createdAt', 'desc']],
});
export const ticketsByMobile = defineQuery(supportTickets, { where: [['mobile', '==']] });
export const ticketsByStatus = defineQuery(supportTickets, {
  where: [['status', '==']],
  orderBy: [['createdAt', 'asc']],
});

export const devicesOfUser = defineQuery(deviceTokens, {
  where: [['userId', '==']],
  orderBy: [['registeredAt', 'desc']],
});
