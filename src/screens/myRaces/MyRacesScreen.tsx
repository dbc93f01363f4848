export {NotFoundScreen as MyRacesScreen} from '../notFound/NotFoundScreen';
