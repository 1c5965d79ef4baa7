import { defineQuery } from '../core/queryShape';
import { users } from './user';

export const usersByMobile = defineQuery(users, { where: [['authSubject', '==']] });
export const usersByCode = defineQuery(users, { where: [['userCode', '==']] });
