import type {ListParams, RouteTable} from '../../app/navigation/route.types';

export interface RentalRouteParams {
  RentalList: ListParams;
  RentalDetail: {rentalId: string};
  RentOut: {plantId?: string; customerId?: string; rentalId?: string};
  ReturnRental: {rentalId?: string; customerId?: string};
  ReplacePlant: {rentalId: string};
  ExtendRentals: {rentalId?: string; customerId?: string};
}

export const RENTAL_ROUTES: RouteTable<RentalRouteParams> = {};
