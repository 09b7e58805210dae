import type {User} from '@frondlet/core/documents';
import type {AxiosInstance} from 'axios';

export interface ContractUser extends User {
  password: string;
  client: AxiosInstance;
}

export type OrganisationFactory = () => Promise<{
  admin: ContractUser;
  staff: ContractUser;
}>;
