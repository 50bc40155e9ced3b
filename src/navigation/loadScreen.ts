import { lazy, type ComponentType } from 'react';

/** Loads a screen on first use, so that a student's browser does not download staff screens. */
export function loadScreen<Module, Name extends keyof Module>(
  importModule: () => Promise<Module>,
  exportName: Name,
): Module[Name] {
  return lazy(async () => ({
    default: (await importModule())[exportName] as ComponentType,
  })) as Module[Name];
}
