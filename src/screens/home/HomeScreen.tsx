export {NotFoundScreen as HomeScreen} from '../notFound/NotFoundScreen';
