import { useWorkflows } from '../../api/workflows-api';

/** The names of the workflows that have a step that sends the template. */
export function useTemplateWorkflowNames(templateId: string): string[] {
  const { data: workflows = [] } = useWorkflows();
  return workflows
    .filter(({ steps }) =>
      steps.some((step) => step.type === 'send_template' && step.templateId === templateId),
    )
    .map(({ name }) => `“${name}”`);
}
