{# A labelled input. Further keyword arguments become attributes of the input. #}
{% macro render_field(name, label, error=None, hint=None) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" required{{ kwargs | xmlattr }}
    {%- if error %} aria-invalid="true"{% endif %}
    {%- if error or hint %} aria-describedby="{{ name }}-note"{% endif %}>
  {% if error %}
  <p id="{{ name }}-note" class="field-error" role="alert">{{ error }}</p>
  {% elif hint %}
  <p id="{{ name }}-note" class="caption">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}
