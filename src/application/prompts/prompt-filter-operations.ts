import type { Runtime } from '@/application/runtime/runtime';
import { updateSettings } from '@/application/settings/settings';
import type { PromptTag } from '@/domain/prompt';

export function togglePromptTag(runtime: Runtime, tag: PromptTag): Promise<void> {
  return updateSettings(runtime, ({ excludedPromptTags }) => ({
    excludedPromptTags: excludedPromptTags.includes(tag)
      ? excludedPromptTags.filter((excludedTag) => excludedTag !== tag)
      : [...excludedPromptTags, tag],
  }));
}

export function unhidePrompts(runtime: Runtime, promptIds: readonly string[]): Promise<void> {
  return updateSettings(runtime, ({ hiddenPromptIds }) => ({
    hiddenPromptIds: hiddenPromptIds.filter((id) => !promptIds.includes(id)),
  }));
}
