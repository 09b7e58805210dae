import type {ListParams, RouteTable} from '../../app/navigation/route.types';
import type {FlowParams} from './flow.types';
import {ExtendRentalsScreen} from './screens/ExtendRentalsScreen';
import {RentalDetailScreen} from './screens/RentalDetailScreen';
import {RentalListScreen} from './screens/RentalListScreen';
import {RentOutScreen} from './screens/RentOutScreen';
import {ReplacePlantScreen} from './screens/ReplacePlantScreen';
import {ReturnRentalScreen} from './screens/ReturnRentalScreen';

export interface RentalRouteParams {
  RentalList: ListParams;
  RentalDetail: {rentalId: string};
  /** `rentalId` continues the saved draft that the rental belongs to. */
  RentOut: FlowParams;
  ReturnRental: Omit<FlowParams, 'plantId'>;
  ReplacePlant: Omit<FlowParams, 'plantId'>;
  ExtendRentals: {rentalId?: string; customerId?: string};
}

export const RENTAL_ROUTES: RouteTable<RentalRouteParams> = {
  RentalList: {path: 'rentals', component: RentalListScreen},
  RentOut: {path: 'rentals/new', component: RentOutScreen},
  ReturnRental: {path: 'rentals/collect', component: ReturnRentalScreen},
  ReplacePlant: {path: 'rentals/replace', component: ReplacePlantScreen},
  ExtendRentals: {path: 'rentals/extend', component: ExtendRentalsScreen},
  RentalDetail: {path: 'rentals/:rentalId', component: RentalDetailScreen},
};
