import {createContext, use} from 'react';
import type {Device} from '@app/device/device';
import type {Backend} from '@app/firebase/createBackend';

export interface AppDependencies {
  device: Device;
  backend: Backend;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies)
    throw new Error('useDependencies needs a DependenciesContext provider');
  return dependencies;
}
