"""Enumerates the production API from its URL configuration."""

from django.urls import URLResolver

from config import urls

HTTP_METHODS = ["get", "post", "put", "patch", "delete"]


def list_url_patterns(patterns):
    for pattern in patterns:
        if not isinstance(pattern, URLResolver):
            yield pattern
        elif pattern.app_name != "admin":  # Covered by support/tests.
            yield from list_url_patterns(pattern.url_patterns)


# Keys are such as "POST /talks/<uuid:id>/turns".
VIEWS_BY_OPERATION = {
    f"{method.upper()} /{pattern.pattern}": pattern.callback.view_class
    for pattern in list_url_patterns(urls.urlpatterns)
    for method in HTTP_METHODS
    if hasattr(pattern.callback.view_class, method)
}
