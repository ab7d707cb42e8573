<div class="field">
  <label for="{{ field.id_for_label }}">
    {{ field.label }}{% if is_optional %} <span class="optional">Optional</span>{% endif %}
  </label>
  {{ field }}
  {% if field.errors %}
    <p class="field-error" id="{{ field.auto_id }}_error">{{ field.errors.0 }}</p>
  {% endif %}
  {% if field.help_text %}
    <p class="field-hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
  {% endif %}
</div>
