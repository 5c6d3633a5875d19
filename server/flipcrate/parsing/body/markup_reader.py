"""Collects the schema.org objects of an HTML document, from JSON-LD and from microdata."""

import json
from contextlib import suppress
from typing import Any

from lxml import etree


def read_markup(root: etree._Element) -> tuple[Any, ...]:
    return (*read_json_ld(root), *read_microdata(root))


def read_json_ld(root: etree._Element) -> list[Any]:
    objects = []
    for script in root.iterfind(".//script[@type='application/ld+json']"):
        # Templates often produce invalid JSON. The visible layout still applies then.
        with suppress(ValueError, RecursionError):
            value = json.loads(script.text or "", parse_float=str, parse_int=str, strict=False)
            objects += value if isinstance(value, list) else [value]
    return objects


def read_microdata(root: etree._Element) -> list[Any]:
    document: dict[str, Any] = {}
    # For each open element, the object that its descendants' properties belong to.
    scopes = [document]
    for event, element in etree.iterwalk(root, events=("start", "end")):
        if event == "end":
            scopes.pop()
            continue
        scope = scopes[-1]
        property_name = element.get("itemprop", "")
        if item_type := element.get("itemtype"):
            child_scope = {"@type": item_type.rpartition("/")[2]}
            scope.setdefault(property_name, []).append(child_scope)
            scope = child_scope
        elif property_name:
            scope[property_name] = [element.get("content") or element.get("href") or element.text]
        scopes.append(scope)
    return list(document.get("", []))
