{% extends "admin/layout.html" %}
{% import "admin/macros.html" as macros %}
{% from "forms.html" import render_field %}
{% set section = "games" %}
{% block title %}{{ heading }}{% endblock %}
{% block width %}single-form{% endblock %}
{% block content %}
<form class="card stack" method="post">
  {{ macros.render_csrf_input(csrf_token) }}
  {{ render_field("name", "Name", error, value=game.name if game else "", maxlength=80) }}
  <div class="field">
    <label for="category">Category</label>
    <select id="category" name="category">
      {% for category, label in macros.category_labels.items() %}
      <option value="{{ category }}" {% if game and game.category == category %}selected{% endif %}>{{ label }}</option>
      {% endfor %}
    </select>
  </div>
  <label class="media">
    <input type="checkbox" name="isFeatured" {% if game and game.is_featured %}checked{% endif %}>
    <span>Featured <span class="caption">Offered before the full list is opened</span></span>
  </label>
  <button class="button primary">Save game</button>
  <a class="button" href="/admin/games">Cancel</a>
</form>
{% endblock %}
