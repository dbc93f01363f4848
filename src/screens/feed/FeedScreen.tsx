export {NotFoundScreen as FeedScreen} from '../notFound/NotFoundScreen';
