import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ListableStore } from './store';

export const storage: ListableStore = AsyncStorage;
