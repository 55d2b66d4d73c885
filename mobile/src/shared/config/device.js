import AsyncStorage from '@react-native-async-storage/async-storage';
import { database } from '../platform/database';
import { secrets } from '../platform/secrets';

export const device = { secrets, storage: AsyncStorage, database, now: () => Date.now() };
