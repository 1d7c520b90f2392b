import { createContext, use } from "react";

export const DependenciesContext = createContext(null);

export function useDependencies() {
  return use(DependenciesContext);
}

export function useDevice() {
  return useDependencies().device;
}
