import {fr} from 'date-fns/locale/fr';
import type {LanguageResources} from '../../languageResources';
import {account} from './account';
import {audit} from './audit';
import {auth} from './auth';
import {billing} from './billing';
import {care} from './care';
import {common} from './common';
import {customers} from './customers';
import {dataExports} from './dataExports';
import {domain} from './domain';
import {errors} from './errors';
import {imports} from './imports';
import {labels} from './labels';
import {location} from './location';
import {mail} from './mail';
import {navigation} from './navigation';
import {organisation} from './organisation';
import {overview} from './overview';
import {photos} from './photos';
import {plants} from './plants';
import {privacy} from './privacy';
import {receipts} from './receipts';
import {rentals} from './rentals';
import {reports} from './reports';
import {scanning} from './scanning';
import {settings} from './settings';
import {species} from './species';
import {statistics} from './statistics';
import {sync} from './sync';
import {users} from './users';
import {validation} from './validation';

export const resources: LanguageResources = {
  dateLocale: fr,
  shortDatePattern: 'd MMM',
  conjunction: 'et',
  translation: {
    account,
    audit,
    auth,
    billing,
    care,
    common,
    customers,
    dataExports,
    domain,
    errors,
    imports,
    labels,
    location,
    mail,
    navigation,
    organisation,
    overview,
    photos,
    plants,
    privacy,
    receipts,
    rentals,
    reports,
    scanning,
    settings,
    species,
    statistics,
    sync,
    users,
    validation,
  },
};
